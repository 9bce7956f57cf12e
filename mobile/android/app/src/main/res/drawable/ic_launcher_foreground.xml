<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The logo fits the 66 dp safe zone of an adaptive icon. -->
    <group android:translateX="30" android:translateY="28">
        <path
            android:fillColor="#FFFFFFFF"
            android:pathData="M9,35a15,15 0 0 1 30,0z" />
        <path
            android:pathData="M4,41h40M24,6v6M8,13l4,4M40,13l-4,4"
            android:strokeColor="#FFFFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
