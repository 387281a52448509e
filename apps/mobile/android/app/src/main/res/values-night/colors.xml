<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#5EEAD4</color>
    <color name="background">#030711</color>
</resources>
