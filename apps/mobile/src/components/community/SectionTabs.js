import { Row, Text, Touchable } from '../ui';

const TAB_STYLE = { flexGrow: 1, flexShrink: 1 };

/** Underlined tabs. `labels` maps each tab's value to its label. */
export function SectionTabs({ labels, value, onChange }) {
  return (
    <Row role="tablist" alignItems="stretch">
      {Object.entries(labels).map(([tab, label]) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          style={TAB_STYLE}
          surface={{
            alignItems: 'center',
            borderBottomWidth: 2,
            borderColor: tab === value ? '$text' : '$border',
          }}
          onPress={() => onChange(tab)}
        >
          <Text variant="button" color={tab === value ? '$text' : '$textMuted'} numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
