/** App stores ask for a page that explains deletion to someone who no longer has the app. */
export const DELETION_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>Delete my data · Relaxed Running Tracker</title>
<main style="font: 1.1rem/1.5 system-ui; max-width: 36rem; margin: 2rem auto; padding: 0 1rem">
<h1>Delete my data</h1>
<p>Sign in with your e-mail address, in the app or <a href="/">in this browser</a>. Open Profile,
choose “Delete my data” and confirm.</p>
<p>Your account, runs, routes, badges and memberships, and the groups you created, disappear from
every view at once. They are erased within 30 days. This cannot be undone.</p>
<section lang="es">
<h2>Eliminar mis datos</h2>
<p>Inicia sesión con tu correo, en la app o <a href="/">en este navegador</a>. Abre Perfil, elige
«Eliminar mis datos» y confirma.</p>
<p>Tu cuenta, salidas, rutas, insignias y grupos dejan de verse al momento y se borran en un plazo
de 30 días. No se puede deshacer.</p>
</section>
</main>
</html>
`
