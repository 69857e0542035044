import {useLeaveOverlay} from '../../context/OverlayContext';
import Row from './Row';
import Sheet from './Sheet';

const Action = ({action, onClose}) => {
  const leave = useLeaveOverlay();
  const choose = () => {
    onClose();
    action.onPress();
  };
  return (
    <Row
      label={action.label}
      title={action.label}
      subtitle={action.hint}
      accessibilityHint={action.hint}
      icon={action.icon}
      tone={action.destructive ? 'danger' : 'brand'}
      disabled={action.disabled}
      trailing={null}
      onPress={() => leave(choose)}
    />
  );
};

const ActionSheet = ({actions, ...sheet}) => (
  <Sheet flush {...sheet}>
    {actions.filter(Boolean).map(action => (
      <Action key={action.label} action={action} onClose={sheet.onClose} />
    ))}
  </Sheet>
);

export default ActionSheet;
