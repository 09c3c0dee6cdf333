<resources>
    <string name="counter_channel">箭数计数器</string>
    <string name="timer_channel">计时器</string>
</resources>
