<resources>
    <color name="action">#2266CC</color>
    <color name="background">#111111</color>
    <color name="timer_shoot">#14803C</color>
    <color name="timer_stop">#D92332</color>
    <color name="timer_warning">#F9E11E</color>
</resources>
