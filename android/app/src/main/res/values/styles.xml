<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the date and time dialogs, the text cursor and the text selection. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Fields draw their own outline, and AppCompat's underline drawable can throw a
             NullPointerException when React Native measures a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/screen_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- Stops vendor dark modes from inverting the light theme. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <!-- MainActivity.onCreate replaces this with AppTheme. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/screen_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/screen_background</item>
    </style>

</resources>
