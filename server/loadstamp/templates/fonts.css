@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url('{{ encode_data_url("fonts/Poppins_400Regular.ttf") }}');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('{{ encode_data_url("fonts/Poppins_600SemiBold.ttf") }}');
}
