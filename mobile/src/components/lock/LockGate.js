import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useRuntime.js';
import { selectIsLocked } from '../../store/selectors.js';
import { COLORS } from '../../theme/index.js';
import { LockScreen } from './LockScreen.js';

/**
 * Hides the whole app while it is locked or away. The screens stay mounted and laid out beneath,
 * so that the member's place and half-typed text are still there afterwards.
 */
export function LockGate({ children }) {
  const { lock } = useServices();
  const isLocked = useSelector(selectIsLocked);
  const isAway = useSelector((state) => state.lock.isAway);
  const passwordField = useRef(null);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // Sees each touch on its way down, before any button or gesture, and claims none.
  function noteTouch() {
    lock.noteActivity();
    return false;
  }

  // The Tab key of an attached keyboard can still reach a hidden control.
  function handleFocus() {
    if (isLocked) passwordField.current?.focus();
    else lock.noteActivity();
  }

  // TalkBack and the Enter key press a control without a touch.
  function handleClick(event) {
    if (isLocked) event.stopPropagation();
    else lock.noteActivity();
  }

  return (
    <View style={styles.page}>
      <View
        style={[styles.page, (isLocked || isAway) && styles.unseen, isLocked && styles.untouchable]}
        aria-hidden={isLocked}
        collapsable={false}
        onStartShouldSetResponderCapture={noteTouch}
        onPointerMove={lock.noteActivity}
        onFocus={handleFocus}
        onClickCapture={handleClick}
      >
        {children}
      </View>
      {isLocked ? (
        <View style={StyleSheet.absoluteFill} role="dialog" aria-modal>
          <LockScreen passwordField={passwordField} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  unseen: { opacity: 0 },
  untouchable: { pointerEvents: 'none' },
});
