import {
  type ComponentType,
  type Context,
  createContext,
  type PropsWithChildren,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// `Modal` resets these two contexts, so that a list inside it does not count as nested in a list
// behind it. React Native exports both without a TypeScript type.
const { Context: ListContextResetter } = Modal as unknown as {
  Context: ComponentType<PropsWithChildren>;
};
const { Context: ScrollContext } = ScrollView as unknown as { Context: Context<null> };

/** iOS stacks overlays in the order of mounting, so a nested one waits for its parent. */
const IsParentMountedContext = createContext(true);

const visibilitySetters = new Set<(isVisible: boolean) => void>();

/** Hides the open windows while `showSystemScreen` runs, because they would cover its picker. */
export async function hideIosWindowsDuring<Result>(
  showSystemScreen: () => Promise<Result>,
): Promise<Result> {
  const setters = [...visibilitySetters];
  setters.forEach((setIsVisible) => setIsVisible(false));
  try {
    return await showSystemScreen();
  } finally {
    setters.forEach((setIsVisible) => setIsVisible(true));
  }
}

function MountedWindow({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const [rootView, setRootView] = useState<View | null>(null);
  const [isVisible, setIsVisible] = useState(true);

  useLayoutEffect(() => {
    visibilitySetters.add(setIsVisible);
    return () => void visibilitySetters.delete(setIsVisible);
  }, []);

  // The keyboard would otherwise stay open for an input behind the window.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isVisible}>
      <View
        ref={setRootView}
        collapsable={false}
        onAccessibilityEscape={onClose}
        // Keeps a touch from bubbling to a pressable that renders this window.
        onStartShouldSetResponder={() => true}
        style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
      >
        <IsParentMountedContext value={rootView !== null}>
          <ListContextResetter>
            <ScrollContext value={null}>{children}</ScrollContext>
          </ListContextResetter>
        </IsParentMountedContext>
      </View>
    </FullWindowOverlay>
  );
}

/**
 * Replaces `Modal` on iOS. A `Modal` is a view controller there, and the app freezes if one opens
 * while another closes, or if one closes together with the `Modal` nested in it.
 */
export function IosWindow(props: PropsWithChildren<{ onClose: () => void }>) {
  return use(IsParentMountedContext) && <MountedWindow {...props} />;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
