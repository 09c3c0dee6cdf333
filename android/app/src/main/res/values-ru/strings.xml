<resources>
    <string name="counter_channel">Счётчик стрел</string>
    <string name="timer_channel">Таймер</string>
</resources>
