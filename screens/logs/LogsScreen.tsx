import { ScrollContent } from '../../components/layout/scrolling';
import { TabScreen, TabTitle } from '../../components/layout/TabScreen';

export function LogsScreen() {
  return (
    <TabScreen>
      <ScrollContent>
        <TabTitle title="Logs" />
      </ScrollContent>
    </TabScreen>
  );
}
