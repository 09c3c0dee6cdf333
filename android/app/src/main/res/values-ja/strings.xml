<resources>
    <string name="counter_channel">矢数カウンター</string>
    <string name="timer_channel">タイマー</string>
</resources>
