import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, View, type ViewProps } from 'react-native';

/** Leaves room for a field's error message and the button below it. */
const SPACE_BELOW_FIELD = 110;

/** The sheet shrinks above the keyboard but does not scroll, so this reveals the focused field. */
export function SheetScrollView(contentProps: ViewProps) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function revealFocusedField() {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const offset = Math.min(y, y + height + SPACE_BELOW_FIELD - viewportHeightRef.current);
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      },
    );
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={contentRef} collapsable={false} {...contentProps} />
    </BottomSheetScrollView>
  );
}
