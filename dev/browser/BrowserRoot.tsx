import './preview.css';

import { useState } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Rect,
} from 'react-native-safe-area-context';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';

import { ControlPanel } from '../panel/ControlPanel';
import { startPreview } from './startPreview';

/** A notched phone's status bar and home bar. */
const SAFE_AREA_INSETS = { top: 44, bottom: 20, left: 0, right: 0 };

const { simulation, services, store } = startPreview();

export default function BrowserRoot() {
  const [frame, setFrame] = useState<Rect | null>(null);
  return (
    <>
      <div className='phone'>
        <View
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          {frame && (
            <SafeAreaFrameContext value={frame}>
              <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
                <App services={services} store={store} />
              </SafeAreaInsetsContext>
            </SafeAreaFrameContext>
          )}
        </View>
      </div>
      <ControlPanel simulation={simulation} store={store} />
    </>
  );
}
