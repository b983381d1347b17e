<?xml version="1.0" encoding="utf-8"?>
<!-- Android uses only the alpha channel of a notification's small icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="56"
  android:viewportHeight="56">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M26,4A22,22 0,0 0,4 26H26Z M30,4A22,22 0,0 1,52 26H30Z M4,30A22,22 0,0 0,26 52V30Z M34,30H48A4,4 0,0 1,52 34V48A4,4 0,0 1,48 52H34A4,4 0,0 1,30 48V34A4,4 0,0 1,34 30Z" />
</vector>
