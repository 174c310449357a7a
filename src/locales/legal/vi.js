export default {
  terms: {
    title: 'Điều khoản sử dụng',
    sections: [
      {
        title: 'Về Dochak',
        body: 'Dochak giúp bạn đăng ký SIM Hàn Quốc, mua eSIM du lịch, tìm việc làm thêm và tham gia các chuyên mục cộng đồng. Thông tin về công ty vận hành có trong mục Trợ giúp.',
      },
      {
        title: 'Tài khoản của bạn',
        body: 'Bạn đăng nhập bằng mã gửi đến email, vì vậy hãy bảo mật hộp thư đó. Bạn chỉ được chọn một lần giữa thành viên và nhà tuyển dụng. Bạn có thể xóa tài khoản bất cứ lúc nào trong mục Của tôi.',
      },
      {
        title: 'Đăng ký SIM',
        body: 'Bạn chỉ được đăng ký chính chủ, với thông tin khớp với giấy tờ tùy thân. Hợp đồng di động được ký giữa bạn và nhà mạng, và nhà mạng thu cước hằng tháng. Chúng tôi chỉ thu phí kích hoạt đã hiển thị trước khi bạn thanh toán. Bạn có thể hủy trong ứng dụng trước khi đơn được duyệt. Phí được hoàn lại nếu đơn bị từ chối hoặc bị hủy trước khi kích hoạt.',
      },
      {
        title: 'Premium',
        body: 'Bạn trở thành thành viên Premium khi SIM được kích hoạt. Premium miễn phí, có hiệu lực chừng nào tài khoản còn tồn tại và cho phép bạn ứng tuyển cả những tin đã đủ người. Premium không bảo đảm bạn sẽ được tuyển.',
      },
      {
        title: 'eSIM du lịch',
        body: 'Trước khi mua, hãy kiểm tra điện thoại có hỗ trợ eSIM và không bị khóa mạng. Thời hạn của eSIM tính từ lần đầu chúng tôi ghi nhận eSIM sử dụng dữ liệu. Nếu không cấp được eSIM, chúng tôi sẽ tự động hoàn tiền.',
      },
      {
        title: 'Việc làm',
        body: 'Dochak đăng tải thông tin tuyển dụng và không phải là một bên trong bất kỳ quan hệ lao động nào. Nhà tuyển dụng phải mô tả công việc trung thực và trả lương không thấp hơn mức tối thiểu. Ứng viên phải tự kiểm tra visa của mình có cho phép làm công việc đó hay không.',
      },
      {
        title: 'Nội dung bạn đăng',
        body: 'Nội dung bạn viết vẫn thuộc về bạn, và bạn cho phép chúng tôi hiển thị, dịch nội dung đó trên Dochak. Nghiêm cấm spam, lừa đảo, quấy rối, thù ghét, chào mời trái pháp luật và đăng thông tin cá nhân của người khác. Bài viết hoặc bình luận bị ba người báo cáo sẽ bị ẩn cho đến khi quản trị viên xem xét. Chúng tôi có thể gỡ nội dung và tạm khóa tài khoản vi phạm các quy tắc này.',
      },
      {
        title: 'Bản dịch',
        body: 'Bản dịch do máy thực hiện và có thể sai. Hãy đối chiếu số tiền, ngày tháng và địa chỉ với bản gốc trước khi thỏa thuận bất cứ điều gì.',
      },
    ],
  },
  privacy: {
    title: 'Chính sách bảo mật',
    sections: [
      {
        title: 'Thông tin được thu thập',
        body: 'Chúng tôi thu thập địa chỉ email, tên hiển thị, loại tài khoản, ngôn ngữ và những gì bạn gửi: đơn đăng ký SIM, đơn eSIM, tin tuyển dụng, đơn ứng tuyển, tin nhắn, bài viết, bình luận, ảnh, báo cáo và danh sách chặn. Thông tin này dùng để cung cấp và bảo đảm an toàn cho các tính năng đó. Địa chỉ IP được dùng để giới hạn số lần thử đăng nhập.',
      },
      {
        title: 'Giấy tờ tùy thân',
        body: 'Đơn đăng ký SIM gồm họ tên, số giấy tờ, quốc tịch, ngày sinh, số điện thoại và thông tin nhận hoặc giao SIM. Ảnh thẻ được đọc trong bộ nhớ tạm trên máy chủ của chính chúng tôi và không bao giờ được lưu lại. Số giấy tờ được lưu ở dạng mã hóa, và mỗi lần nhân viên xem đều được ghi lại.',
      },
      {
        title: 'Người dùng khác thấy gì',
        body: 'Người dùng đã đăng nhập thấy tên hiển thị, bài viết và bình luận của bạn. Nhà tuyển dụng thấy đơn ứng tuyển của bạn, và chỉ thấy số điện thoại nếu bạn chia sẻ và chưa rút đơn. Cuộc trò chuyện chỉ hiển thị với hai người tham gia. Chúng tôi xóa vị trí và các dữ liệu ẩn khác khỏi ảnh bạn tải lên.',
      },
      {
        title: 'Các bên khác nhận dữ liệu',
        body: 'Nhà mạng nhận đơn đăng ký SIM để mở thuê bao cho bạn. Đối tác thanh toán nhận số tiền và mã tài khoản Dochak của bạn. Nhà cung cấp eSIM nhận thông tin gói. Đối tác dịch thuật nhận văn bản cần dịch, kể cả tin nhắn, không kèm thông tin tài khoản. Đối tác email chuyển thư đến bạn. Nếu ứng dụng gặp sự cố, Sentry có thể nhận thông tin lỗi, loại thiết bị và mã tài khoản Dochak của bạn.',
      },
      {
        title: 'Thiết bị của bạn',
        body: '“Gần tôi” chỉ dùng vị trí ngay trên điện thoại của bạn để chọn khu vực. Vị trí của nhà tuyển dụng chỉ được gửi đi và hiển thị khi họ ghim nơi làm việc. Các danh sách, bản nháp, phiếu nhận SIM và mã eSIM được lưu trên thiết bị để dùng khi không có mạng, và sẽ bị xóa khi bạn đăng xuất.',
      },
      {
        title: 'Thời gian lưu trữ',
        body: 'Chúng tôi lưu dữ liệu cho đến khi bạn xóa dữ liệu đó hoặc xóa tài khoản. Mã đăng nhập bị xóa sau một ngày, ảnh không dùng đến bị xóa sau 7 ngày, và bạn sẽ bị đăng xuất sau 90 ngày không sử dụng. Sau khi bạn xóa tài khoản, hồ sơ SIM và thanh toán vẫn được lưu nhưng không kèm thông tin nhận dạng bạn; người trò chuyện với bạn vẫn giữ phần chữ của tin nhắn, không kèm tên hay ảnh của bạn. Tin tuyển dụng của bạn sẽ được đóng và chỉ còn tiêu đề, nơi làm việc và điều kiện làm việc.',
      },
      {
        title: 'Quyền của bạn',
        body: 'Bạn có thể sửa hồ sơ, bài viết và xóa tài khoản trong ứng dụng. Để nhận bản sao dữ liệu, chỉnh sửa dữ liệu hoặc rút lại sự đồng ý, hãy liên hệ bộ phận hỗ trợ.',
      },
    ],
  },
  consent: {
    title: 'Sử dụng số giấy tờ',
    sections: [
      {
        title: 'Mục đích',
        body: 'Xác minh danh tính và mở thuê bao cho bạn tại nhà mạng bạn đã chọn.',
      },
      {
        title: 'Thông tin được sử dụng',
        body: 'Số thẻ cư trú hoặc số hộ chiếu của bạn. Ảnh thẻ chỉ dùng để điền đơn và không bao giờ được lưu lại.',
      },
      {
        title: 'Thời gian lưu trữ',
        body: 'Lưu ở dạng mã hóa cho đến khi bạn xóa tài khoản. Nhà mạng lưu hồ sơ riêng theo quy định của pháp luật.',
      },
      {
        title: 'Quyền từ chối',
        body: 'Bạn có quyền từ chối. Khi đó bạn không thể đăng ký SIM, nhưng vẫn dùng được mọi tính năng khác của Dochak.',
      },
    ],
  },
};
