import { Redirect, Route, Switch } from 'wouter';
import { useSession } from './api/session';
import { Sidebar } from './components/Sidebar';
import { NewsEditPage } from './news/NewsEditPage';
import { NewsForm } from './news/NewsForm';
import { NewsListPage } from './news/NewsListPage';
import { RegistrationsPage } from './registrations/RegistrationsPage';
import { SignInPage } from './signIn/SignInPage';

export function App() {
  const session = useSession();
  if (!session) return <SignInPage />;

  return (
    <div className="layout">
      <Sidebar username={session.username} />
      <main className="page stack">
        <Switch>
          <Route path="/registrations/:shopId?" component={RegistrationsPage} />
          <Route path="/news" component={NewsListPage} />
          <Route path="/news/new" component={NewsForm} />
          <Route path="/news/:newsId" component={NewsEditPage} />
          <Redirect to="/registrations" replace />
        </Switch>
      </main>
    </div>
  );
}
