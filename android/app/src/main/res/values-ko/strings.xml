<resources>
    <string name="counter_channel">화살 카운터</string>
    <string name="timer_channel">타이머</string>
</resources>
