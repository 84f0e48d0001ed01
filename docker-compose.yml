# Optional: a local PostgreSQL that matches the default DATABASE_URL.
services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: sidetowel
      POSTGRES_PASSWORD: sidetowel
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - postgres-data:/var/lib/postgresql/data

volumes:
  postgres-data:
