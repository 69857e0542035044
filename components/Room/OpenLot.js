import Countdown from './Countdown';
import LivePrice from './LivePrice';
import LotHeading from './LotHeading';

const OpenLot = ({show, ...props}) => (
  <LotHeading trailing={<Countdown />} {...props}>
    <LivePrice currency={show.currency} />
  </LotHeading>
);

export default OpenLot;
