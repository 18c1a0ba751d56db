"""Pure ASGI middleware. `BaseHTTPMiddleware` would add a task and a stream to every request."""
