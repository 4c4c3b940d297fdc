import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Layer {
  /** Called for Android's back button while this layer is the topmost one. */
  onClose: () => void;
  children: ReactNode;
}

type SetLayer = (layer: Layer | null) => void;

const SetNestedLayerContext = createContext<SetLayer | null>(null);

function ModalLayer({ onClose, children }: Layer) {
  const [nestedLayer, setNestedLayer] = useState<Layer | null>(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={nestedLayer?.onClose ?? onClose}
    >
      <GestureHandlerRootView>
        <View aria-hidden={nestedLayer !== null} collapsable={false} className="flex-1">
          <SetNestedLayerContext value={setNestedLayer}>{children}</SetNestedLayerContext>
        </View>
        {nestedLayer && <View className="absolute inset-0">{nestedLayer.children}</View>}
      </GestureHandlerRootView>
    </Modal>
  );
}

function NestedLayer({ layer, setLayer }: { layer: Layer; setLayer: SetLayer }) {
  useLayoutEffect(() => {
    setLayer(layer);
    return () => setLayer(null);
  }, [layer, setLayer]);
  return null;
}

/**
 * Covers the window. A layer inside another one shares its native modal: when iOS is told to
 * dismiss a modal that presents a second one, it dismisses only the second, and the first then
 * blocks every touch.
 */
export function SheetLayer(layer: Layer) {
  const setNestedLayer = use(SetNestedLayerContext);
  return setNestedLayer ? (
    <NestedLayer layer={layer} setLayer={setNestedLayer} />
  ) : (
    <ModalLayer {...layer} />
  );
}
