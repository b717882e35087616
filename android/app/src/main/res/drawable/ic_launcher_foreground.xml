<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="32" android:translateY="32">
        <path android:fillColor="#94C23C"
            android:pathData="M14 0h16a14 14 0 0 1 14 14v16a14 14 0 0 1 -14 14H4a4 4 0 0 1 -4 -4V14A14 14 0 0 1 14 0z" />
        <path android:strokeColor="#0D112B" android:strokeWidth="2.6" android:strokeLineCap="round"
            android:pathData="M12 20v4M17 16v12M22 12v20M27 17v10M32 20v4" />
    </group>
</vector>
