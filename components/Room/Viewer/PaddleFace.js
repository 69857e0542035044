import {groupDigits} from '@dallal/rules/money';
import {memo} from 'react';
import {Label} from '../../../assets/css/Kit/Controls.styles';
import {StepTag} from '../../../assets/css/Room/Lot.styles';
import Text from '../../Kit/Text';

const LONG_AMOUNT = 8;
const FILLS_PADDLE = 10;

const Step = props => (
  <Text ltr variant="label" weight="bold" maxScale={1.15} {...props} />
);

const PaddleFace = ({main, step, amount, action}) =>
  main ? (
    <>
      <Label
        variant={amount?.length > LONG_AMOUNT ? 'label' : 'heading'}
        weight="bold"
        tone="onFill"
        align="center"
        maxScale={1.1}>
        {action}
      </Label>
      {amount?.length < FILLS_PADDLE && (
        <StepTag>
          <Step tone="onFill">{step}</Step>
        </StepTag>
      )}
    </>
  ) : (
    <>
      <Step tone="brand">{step}</Step>
      <Text ltr variant="caption" weight="medium" maxScale={1.15}>
        {amount && groupDigits(amount)}
      </Text>
    </>
  );

export default memo(PaddleFace);
