"""gunicorn settings for responses that stream for up to a minute."""

wsgi_app = "wsgi:app"

# The default sync worker is killed in the middle of a stream that outlasts `timeout`.
worker_class = "gthread"
workers = 2
# One thread for each generation. A Long deck uses 19 file descriptors, so 48 threads stay
# below the common limit of 1,024 for each process.
threads = 48
# A worker with no idle thread stops accepting, which leaves new connections to the other workers.
worker_connections = threads
keepalive = 0

# A restart lets running generations finish.
graceful_timeout = 60

# Workers share the memory of the imported modules, and an invalid setting stops the start-up.
preload_app = True

# The control socket needs a writable home directory, and signals already manage the workers.
control_socket_disable = True
