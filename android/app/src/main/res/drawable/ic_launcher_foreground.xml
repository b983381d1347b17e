<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="128"
  android:viewportHeight="128">
  <group android:translateX="40" android:translateY="40">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M22,0A22,22 0,0 0,0 22H22Z M26,0A22,22 0,0 1,48 22H26Z M0,26A22,22 0,0 0,22 48V26Z" />
    <path
      android:fillColor="#F4B942"
      android:pathData="M30,26H44A4,4 0,0 1,48 30V44A4,4 0,0 1,44 48H30A4,4 0,0 1,26 44V30A4,4 0,0 1,30 26Z" />
  </group>
</vector>
