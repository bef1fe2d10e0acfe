import { accountRoutes } from '@marketplace/contract/accounts';
import type { ReactNode } from 'react';
import { Link, Redirect, Route, Switch, useLocation } from 'wouter';
import { call } from './api/client';
import { useRecord } from './api/queries';
import { setToken, useSignedIn } from './api/session';
import { Actions } from './pages/Actions';
import { Order } from './pages/Order';
import { Orders } from './pages/Orders';
import { People } from './pages/People';
import { Person } from './pages/Person';
import { Refunds } from './pages/Refunds';
import { Repairs } from './pages/Repairs';
import { SignIn } from './pages/SignIn';
import { Stores } from './pages/Stores';
import { Ticket } from './pages/Ticket';
import { Tickets } from './pages/Tickets';
import { Updates } from './pages/Updates';
import { Toasts } from './ui/toast';

const sections = [
  { path: '/stores', name: 'Stores', page: Stores },
  { path: '/tickets', name: 'Tickets', page: Tickets },
  { path: '/people', name: 'People', page: People },
  { path: '/orders', name: 'Orders', page: Orders },
  { path: '/refunds', name: 'Failing refunds', page: Refunds },
  { path: '/repairs', name: 'Open repairs', page: Repairs },
  { path: '/updates', name: 'Updates', page: Updates },
  { path: '/actions', name: 'Admin actions', page: Actions },
];

async function signOut(): Promise<void> {
  // The tab forgets its token even if the server cannot be told.
  await call(accountRoutes.signOut, {}).catch(() => undefined);
  setToken(null);
}

function Sidebar(): ReactNode {
  const [location] = useLocation();
  const account = useRecord(accountRoutes.readAccount, {});
  return (
    <header className="sidebar">
      <p className="brand">
        <img src="/admin/logo.svg" alt="" />
        Back office
      </p>
      <nav aria-label="Sections">
        {sections.map(({ path, name }) => (
          <Link key={path} href={path} aria-current={location.startsWith(path) && 'page'}>
            {name}
          </Link>
        ))}
      </nav>
      <div className="account">
        <small>{account.data?.email}</small>
        <button onClick={() => void signOut()}>Sign out</button>
      </div>
    </header>
  );
}

export function BackOffice(): ReactNode {
  if (!useSignedIn()) return <SignIn />;
  return (
    <Toasts>
      <div className="shell">
        <Sidebar />
        <main>
          <Switch>
            {sections.map(({ path, page }) => (
              <Route key={path} path={path} component={page} />
            ))}
            <Route path="/orders/:id">{({ id }) => <Order id={id} />}</Route>
            <Route path="/people/:id">{({ id }) => <Person id={id} />}</Route>
            <Route path="/tickets/:id">{({ id }) => <Ticket id={id} />}</Route>
            <Redirect to="/stores" replace />
          </Switch>
        </main>
      </div>
    </Toasts>
  );
}
