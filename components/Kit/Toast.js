import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {ToastCard, ToastDock} from '../../assets/css/Kit/Sheet.styles';
import ThemeStage from '../../context/ThemeStage';
import useEntrance from '../../hooks/useEntrance';
import Icon from './Icon';

const Toast = ({text, icon, tone}) => {
  const {top} = useSafeAreaInsets();
  const entrance = useEntrance(-24);
  return (
    <ToastDock $top={top} style={entrance}>
      <ThemeStage>
        <ToastCard role="alert">
          <Icon name={icon} tone={tone} size={22} />
          <Label variant="label" maxScale={1.6}>
            {text}
          </Label>
        </ToastCard>
      </ThemeStage>
    </ToastDock>
  );
};

export default Toast;
