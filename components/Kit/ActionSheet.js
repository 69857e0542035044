import Row from './Row';
import Sheet from './Sheet';

const ActionSheet = ({actions, ...sheet}) => (
  <Sheet flush {...sheet}>
    {actions.filter(Boolean).map(action => (
      <Row
        key={action.label}
        label={action.label}
        title={action.label}
        subtitle={action.hint}
        accessibilityHint={action.hint}
        icon={action.icon}
        tone={action.destructive ? 'danger' : 'brand'}
        disabled={action.disabled}
        trailing={null}
        onPress={() => {
          sheet.onClose();
          action.onPress();
        }}
      />
    ))}
  </Sheet>
);

export default ActionSheet;
