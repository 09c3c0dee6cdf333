<resources>
    <string name="counter_channel">Pfeilzähler</string>
    <string name="timer_channel">Timer</string>
</resources>
