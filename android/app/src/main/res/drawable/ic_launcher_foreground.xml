<!-- Generated from scripts/assets/icon.svg by `npm run generate:assets`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M548 172.5 A76 76 0 0 0 602 270 A68 68 0 0 0 676 344 A76 76 0 0 0 770 398 A260 260 0 0 1 725 579 L546 838 Q512 884 478 838 L299 579 A260 260 0 0 1 548 172.5 Z M420 440 A92 92 0 0 0 604 440 A92 92 0 0 0 420 440 Z" />
    </group>
</vector>
