<resources>
    <string name="app_name" translatable="false">Linecutter</string>
    <string name="counter_channel">Arrow counter</string>
    <string name="timer_channel">Timer</string>
</resources>
