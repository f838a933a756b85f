import { format } from 'date-fns/format';
import type { Pulse } from '../../src/domain/pulse';
import { commandText } from '../../src/domain/wording';
import type { DemoStore } from '../demoStore';
import { Section } from './controls';

const Stimuli = ({ pulse }: { pulse: Pulse }) => (
  <span className="stimuli">
    {(['sound', 'vibration', 'shock', 'light'] as const).map(kind => {
      const level = pulse[kind];
      return (
        level && (
          <b key={kind} className={kind}>
            {commandText(kind, level === true ? null : level)}
          </b>
        )
      );
    })}
  </span>
);

const Time = ({ at }: { at: number }) => <time>{format(at, 'HH:mm:ss')}</time>;

export const Feeds = ({
  state,
}: {
  state: ReturnType<DemoStore['getState']>;
}) => (
  <>
    <Section title="What the dog feels" className="feed">
      <ul>
        {state.felt.map(({ id, at, pulse }) => (
          <li key={id}>
            <Stimuli pulse={pulse} />
            <Time at={at} />
          </li>
        ))}
      </ul>
    </Section>
    <Section title="Notifications" className="feed">
      {state.standingNotice !== null && (
        <p className="standing">{state.standingNotice}</p>
      )}
      <ul>
        {state.notices.map(({ id, at, title, body }) => (
          <li key={id}>
            <span>
              <b>{title}</b>
              <small>{body}</small>
            </span>
            <Time at={at} />
          </li>
        ))}
      </ul>
    </Section>
  </>
);
