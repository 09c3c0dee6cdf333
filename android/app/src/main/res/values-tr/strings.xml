<resources>
    <string name="counter_channel">Ok sayacı</string>
    <string name="timer_channel">Zamanlayıcı</string>
</resources>
