<resources>
    <string name="counter_channel">Compteur de flèches</string>
    <string name="timer_channel">Chronomètre</string>
</resources>
