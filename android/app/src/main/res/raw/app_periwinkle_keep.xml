<!-- Only JavaScript references ic_notification, so lint and the resource shrinker see it as unused.
     This file is not named keep.xml because Metro generates a file with that name. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
