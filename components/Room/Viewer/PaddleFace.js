import {groupDigits} from '@dallal/rules/money';
import {memo} from 'react';
import {Label} from '../../../assets/css/Kit/Controls.styles';
import Text from '../../Kit/Text';

const LONG_AMOUNT = 8;

const PaddleFace = ({main, step, amount, action}) => (
  <>
    <Text
      ltr
      variant="label"
      weight="bold"
      tone={main ? 'onFill' : 'brand'}
      maxScale={1.15}>
      {step}
    </Text>
    {main ? (
      <Label
        variant={amount?.length > LONG_AMOUNT ? 'label' : 'heading'}
        weight="bold"
        tone="onFill"
        align="center"
        maxScale={1.1}>
        {action}
      </Label>
    ) : (
      <Text ltr variant="caption" weight="medium" maxScale={1.15}>
        {amount && groupDigits(amount)}
      </Text>
    )}
  </>
);

export default memo(PaddleFace);
