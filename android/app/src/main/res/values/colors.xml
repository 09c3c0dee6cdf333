<resources>
    <color name="action">#2266CC</color>
    <color name="background">#111111</color>
    <color name="timer_shoot">#1E8E3E</color>
    <color name="timer_stop">#D9222F</color>
    <color name="timer_warning">#F9E11E</color>
</resources>
