<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg. Android draws only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-7.5" android:translateY="-7">
        <path
            android:pathData="M13,22 c3,12 8,19 15,22 L50,18"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
