<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#2D3672" android:endColor="#0D112B" />
</shape>
