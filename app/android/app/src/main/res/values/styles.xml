<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the caret, the selection handles and the pickers' dialogs. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/canvas</item>
        <item name="android:windowLightStatusBar">@bool/light_canvas</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/canvas</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- From Android 12 the system draws the launcher icon on this colour. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/canvas</item>
    </style>

</resources>
