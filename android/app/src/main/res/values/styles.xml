<resources>
    <style name="Theme.Pipit" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <!-- Colors the text cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <!-- Inputs draw their own frame in place of the platform's underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Pipit.Splash" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="postSplashScreenTheme">@style/Theme.Pipit</item>
    </style>
</resources>
