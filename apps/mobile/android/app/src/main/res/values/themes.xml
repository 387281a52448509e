<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Hearthfile" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="Theme.Hearthfile.Launch" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/Theme.Hearthfile</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
