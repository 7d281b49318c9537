import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from './Touchable';

/**
 * The behaviour shared by Chips and SegmentedTabs: a row of tabs that scrolls sideways and keeps the
 * selected one in view. `options` is `[{ value, label, count? }]`.
 */
export function TabStrip({ options, value, onChange, renderTab, style, contentStyle, tabStyle }) {
  const scrollViewRef = useRef(null);
  const viewportWidthRef = useRef(0);
  const tabLayoutsRef = useRef(new Map());

  function centerTab(tabValue, animated) {
    const layout = tabLayoutsRef.current.get(tabValue);
    if (!layout) return;
    const x = Math.max(0, layout.x + (layout.width - viewportWidthRef.current) / 2);
    scrollViewRef.current?.scrollTo({ x, animated });
  }

  function handleViewportLayout({ nativeEvent }) {
    viewportWidthRef.current = nativeEvent.layout.width;
    centerTab(value, false);
  }

  function handleTabLayout(tabValue, { nativeEvent }) {
    tabLayoutsRef.current.set(tabValue, nativeEvent.layout);
    if (tabValue === value) centerTab(value, false);
  }

  useEffect(() => centerTab(value, true), [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
      style={[styles.viewport, style]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={[styles.content, contentStyle]}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={(event) => handleTabLayout(option.value, event)}
            style={tabStyle}
          >
            {renderTab(option, option.value === value)}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
  content: { flexDirection: 'row', flexGrow: 1 },
});
