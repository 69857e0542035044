import {useEffect, useRef, useState} from 'react';
import {PERMISSIONS, USUAL_CONDITIONS} from '../phone/conditions';
import Toggle from './Toggle';

const Handset = ({name, hidden, dark, textScale, hasVideo}) => {
  const frame = useRef();
  const [own, setOwn] = useState(USUAL_CONDITIONS);
  const change = changes => setOwn({...own, ...changes});
  const apply = () =>
    frame.current.contentWindow.device?.set({...own, dark, textScale});
  useEffect(apply);

  const query = new URLSearchParams({device: JSON.stringify({name, hasVideo})});
  return (
    <section className="handset" aria-label={name} hidden={hidden}>
      <div className="bezel">
        <iframe
          ref={frame}
          title={`${name}'s phone`}
          src={`phone.html?${query}`}
          onLoad={apply}
        />
      </div>
      <footer>
        <h2>{name}</h2>
        <Toggle
          label="Offline"
          on={!own.online}
          onChange={on => change({online: !on})}
        />
        {hasVideo && (
          <Toggle
            label="Break video"
            on={!own.videoWorks}
            onChange={on => change({videoWorks: !on})}
          />
        )}
        <details>
          <summary className="toggle">Permissions</summary>
          <div className="menu">
            {PERMISSIONS.map(permission => (
              <label key={permission}>
                <input
                  type="checkbox"
                  checked={own[permission] === 'granted'}
                  onChange={({target}) =>
                    change({
                      [permission]: target.checked ? 'granted' : 'blocked',
                    })
                  }
                />
                {permission}
              </label>
            ))}
          </div>
        </details>
      </footer>
    </section>
  );
};

export default Handset;
