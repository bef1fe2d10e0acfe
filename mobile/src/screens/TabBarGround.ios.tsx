import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';

export const tabBarFloats: boolean = true;

export function TabBarGround(): ReactNode {
  return <BlurView tint="systemChromeMaterial" intensity={100} style={{ flex: 1 }} />;
}
