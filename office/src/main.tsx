import '@fontsource/figtree/400.css';
import '@fontsource/figtree/600.css';
import '@fontsource/figtree/700.css';
import '@fontsource/figtree/800.css';
import { createRoot } from 'react-dom/client';
import { RouterProvider, createBrowserRouter } from 'react-router-dom';
import { Office } from './Office';

const router = createBrowserRouter([{ path: '*', element: <Office /> }], {
  basename: import.meta.env.BASE_URL,
});

createRoot(document.getElementById('office')!).render(
  <RouterProvider router={router} />,
);
