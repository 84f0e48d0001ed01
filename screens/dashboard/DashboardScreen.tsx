import { ScrollContent } from '../../components/layout/scrolling';
import { TabScreen, TabTitle } from '../../components/layout/TabScreen';

export function DashboardScreen() {
  return (
    <TabScreen>
      <ScrollContent>
        <TabTitle title="Dashboard" />
      </ScrollContent>
    </TabScreen>
  );
}
