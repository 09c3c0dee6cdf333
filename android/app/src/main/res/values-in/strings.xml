<resources>
    <string name="counter_channel">Penghitung anak panah</string>
    <string name="timer_channel">Pewaktu</string>
</resources>
