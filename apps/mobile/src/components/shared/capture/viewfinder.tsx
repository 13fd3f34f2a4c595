import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from './capture-types';

export const mayUseCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted;

export function Viewfinder({ ref, onReady, onProblem }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const picture = await camera.current?.takePictureAsync({ exif: false });
      if (!picture) throw new Error('The camera gave no picture.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={camera}
      facing="back"
      // The app stays upright, and a slope is often photographed with the phone on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={() => onProblem('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
