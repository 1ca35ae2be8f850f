main p {
  margin: 0 0 12px;
}

.image,
.drawing {
  display: block;
  width: 100%;
  border-radius: 18px;
  background: var(--image-tile);
}

.image {
  aspect-ratio: 4 / 3;
  object-fit: contain;
}

main .price {
  margin: 16px 0 0;
  color: var(--primary);
  font:
    700 32px/1.1 'League Spartan',
    system-ui,
    sans-serif;
}

.price small {
  color: var(--text-secondary);
  font:
    15px Poppins,
    system-ui,
    sans-serif;
}

h2 {
  margin: 20px 0 8px;
}

dl {
  margin: 0;
}

dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}

dt {
  color: var(--text-secondary);
}

dd {
  margin: 0;
  font-weight: 600;
  text-align: right;
  overflow-wrap: anywhere;
}

dd small {
  display: block;
  color: var(--text-secondary);
  font-weight: 400;
}

.button {
  width: 100%;
  margin-top: 8px;
}

.document {
  display: block;
  padding: 12px;
  font-weight: 600;
  text-align: center;
}
