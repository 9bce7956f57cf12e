<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M5,17a7,7 0 0 1 14,0z" />
    <path
        android:pathData="M2,20.5h20M12,3v3.5M4,6.5l2.2,2.2M20,6.5l-2.2,2.2"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>
