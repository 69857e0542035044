import useShareAction from '../../hooks/useShareAction';
import IconButton from './IconButton';

const ShareButton = ({show, ...props}) => {
  const action = useShareAction(show);
  return action && <IconButton {...action} {...props} />;
};

export default ShareButton;
