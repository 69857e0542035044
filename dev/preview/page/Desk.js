import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import logo from '../../../assets/images/logo.png';
import {SIZES} from '../sizes';
import Handset from './Handset';
import Inbox from './Inbox';
import Toggle from './Toggle';
import useNews from './useNews';

const NAMES = ['Seller', 'Buyer'];
const USUAL = {
  phones: 'Both',
  size: 'regular',
  dark: false,
  largeText: false,
  noVideo: false,
};
const SWITCHES = {dark: 'Dark', largeText: 'Large text', noVideo: 'No video'};
const NARROW_BELOW = 860;
// What the side panel, and each phone's bezel and controls, take from the window.
const PANEL_WIDTH = 300;
const SURROUND = {width: 64, height: 100};

const Desk = () => {
  const {codes, problems} = useNews();
  const room = useWindowDimensions();
  const [view, setView] = useState({
    ...USUAL,
    ...JSON.parse(localStorage.getItem('view')),
  });
  const choose = changes => {
    localStorage.setItem('view', JSON.stringify({...view, ...changes}));
    setView({...view, ...changes});
  };

  const isNarrow = room.width < NARROW_BELOW;
  const both = isNarrow ? ['Buyer'] : NAMES;
  const shown = view.phones === 'Both' ? both : [view.phones];
  const {width, height} = SIZES[view.size];
  const scale = Math.min(
    1,
    (room.height - SURROUND.height) / height,
    ((room.width - PANEL_WIDTH) / shown.length - SURROUND.width) / width,
  );

  const segments = (key, values, chosen) => (
    <div className="segments" role="group" aria-label={key}>
      {values.map(value => (
        <Toggle
          key={value}
          label={value}
          on={chosen === value}
          onChange={() => choose({[key]: value})}
        />
      ))}
    </div>
  );

  return (
    <div className="desk" data-dark={view.dark} data-narrow={isNarrow}>
      <link rel="icon" href={logo} />
      <aside>
        <header>
          <img src={logo} alt="" />
          <h1>
            Dallal <span lang="ar">دلّال</span>
          </h1>
          <p>Live auctions, in preview</p>
        </header>
        <Inbox codes={codes} />
        <details open={!isNarrow}>
          <summary>View</summary>
          <div className="menu">
            {segments(
              'phones',
              isNarrow ? NAMES : ['Both', ...NAMES],
              isNarrow ? shown[0] : view.phones,
            )}
            {!isNarrow && segments('size', Object.keys(SIZES), view.size)}
            <div className="switches">
              {Object.entries(SWITCHES).map(([key, label]) => (
                <Toggle
                  key={key}
                  label={label}
                  on={view[key]}
                  onChange={on => choose({[key]: on})}
                />
              ))}
            </div>
          </div>
        </details>
        <p className="hint">
          Each phone has its own session. For shows and rival bidders, run{' '}
          <code>npm run dev -- --sample</code>
        </p>
      </aside>
      <main
        style={{
          '--width': `${width}px`,
          '--height': `${height}px`,
          '--scale': scale,
        }}>
        {NAMES.map(name => (
          <Handset
            key={name}
            name={name}
            hidden={!shown.includes(name)}
            dark={view.dark}
            textScale={view.largeText ? 2 : 1}
            hasVideo={!view.noVideo}
          />
        ))}
      </main>
      {problems && <pre role="alert">{problems.join('\n')}</pre>}
    </div>
  );
};

export default Desk;
