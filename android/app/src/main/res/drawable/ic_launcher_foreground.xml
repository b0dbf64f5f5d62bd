<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22.5" android:translateY="25">
        <path
            android:pathData="M13,22 c3,12 8,19 15,22 L50,18"
            android:strokeColor="#0D112B"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
