<resources>
    <string name="counter_channel">Contador de flechas</string>
    <string name="timer_channel">Temporizador</string>
</resources>
