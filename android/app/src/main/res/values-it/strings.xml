<resources>
    <string name="counter_channel">Contafrecce</string>
    <string name="timer_channel">Timer</string>
</resources>
