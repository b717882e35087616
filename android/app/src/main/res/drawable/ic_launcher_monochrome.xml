<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="32" android:translateY="32">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M14 0h16a14 14 0 0 1 14 14v16a14 14 0 0 1 -14 14H4a4 4 0 0 1 -4 -4V14A14 14 0 0 1 14 0z M10.7 20a1.3 1.3 0 0 1 2.6 0v4a1.3 1.3 0 0 1 -2.6 0z M15.7 16a1.3 1.3 0 0 1 2.6 0v12a1.3 1.3 0 0 1 -2.6 0z M20.7 12a1.3 1.3 0 0 1 2.6 0v20a1.3 1.3 0 0 1 -2.6 0z M25.7 17a1.3 1.3 0 0 1 2.6 0v10a1.3 1.3 0 0 1 -2.6 0z M30.7 20a1.3 1.3 0 0 1 2.6 0v4a1.3 1.3 0 0 1 -2.6 0z" />
    </group>
</vector>
