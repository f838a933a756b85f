import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { layout } from '../common/layout';
import { Dialog, type Question } from './Dialog';

type Ask = (question: Question) => Promise<boolean>;

const AskContext = createContext<Ask>(() => Promise.resolve(false));

/** Shows a dialog, and answers whether the owner confirmed. */
export const useAsk = () => use(AskContext);

interface Pending {
  question: Question;
  resolve: (isConfirmed: boolean) => void;
}

export const DialogHost = ({ children }: { children: ReactNode }) => {
  const [pending, setPending] = useState<Pending | null>(null);
  const ask = useCallback<Ask>(
    question =>
      new Promise(resolve =>
        setPending(replaced => {
          replaced?.resolve(false);
          return { question, resolve };
        }),
      ),
    [],
  );
  return (
    <AskContext value={ask}>
      <View style={layout.fill} aria-hidden={pending !== null}>
        {children}
      </View>
      {pending && (
        <Dialog
          key={pending.question.title}
          {...pending.question}
          onAnswer={isConfirmed => {
            setPending(null);
            pending.resolve(isConfirmed);
          }}
        />
      )}
    </AskContext>
  );
};
