<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#0F766E</color>
    <color name="background">#F8FAFC</color>
</resources>
